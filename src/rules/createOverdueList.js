import { Overdue } from './Overdue';

/** Keeps track of what overdue calls may still change, or have changed unseen. */
export const createOverdueList = (onLateAnswer) => {
  let calls = [];
  return {
    /** Notes the `targets` of a call that threw, and says if it was overdue. */
    note(error, targets) {
      if (!(error instanceof Overdue)) return false;
      const call = { targets };
      calls.push(call);
      const onAnswer = () => {
        call.answered = true;
        onLateAnswer();
      };
      error.answer.then(onAnswer, onAnswer);
      return true;
    },

    /** The targets to set again: each time until the answer, and once after. */
    takeTargets() {
      const targets = calls.flatMap((call) => call.targets);
      calls = calls.filter(({ answered }) => !answered);
      return targets;
    },

    isEmpty: () => calls.length === 0,
  };
};
