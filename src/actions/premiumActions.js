import { STORE_DEADLINE_MS } from '../config/waits';
import { logFailure } from '../log';
import { changeSettings } from '../rules/lifecycle';
import { Refusal } from '../rules/Refusal';
import { withDeadline } from '../services/deadlines';

const UNRECORDED = { refused: 'purchase-unrecorded' };

/** A check, a purchase and a restore resolve to { active, outcome } or { refused }. */
export const createPremiumActions = ({ change, state, billing }) => {
  // Requests overlap, since leaving the store's sheet also counts as a
  // foreground. Each has a number, so that an old answer cannot undo a newer.
  let asked = 0;
  let newest = 0;
  const nextNumber = () => (asked += 1);

  const record = async ({ active, checkedAt, outcome }, number) => {
    state.setState({ billingUnreachable: false });
    if (number < newest) return { active, outcome };
    newest = number;
    state.setState({ paymentPending: outcome === 'pending' });
    const saved = await change((data) =>
      changeSettings(data, {
        premiumActive: active,
        premiumCheckedAt: checkedAt,
      }),
    );
    if (!active) return { ...saved, active, outcome };
    const purchaseUnrecorded = !state.getState().data?.settings.premiumActive;
    state.setState({ purchaseUnrecorded });
    return purchaseUnrecorded ? UNRECORDED : { active, outcome };
  };

  const ask = (request, number, onAnswer) =>
    request.then(
      (status) => onAnswer(status, number),
      (error) => {
        if (error instanceof Refusal) return { refused: error.reason };
        logFailure(error);
        if (number > newest) state.setState({ billingUnreachable: true });
        return { refused: 'billing-unreachable' };
      },
    );

  const checkPremium = () => {
    const number = nextNumber();
    const recordLate = (request) => ask(request, number, record);
    const request = withDeadline(
      billing.getStatus(),
      STORE_DEADLINE_MS,
      recordLate,
    );
    return ask(request, number, record);
  };

  const afterDialog = (status, number) => {
    const { active, outcome } = status;
    if (outcome === 'cancelled') return { active, outcome };
    // A payment is newer than any check made while the dialog was open.
    if (active) return record(status, nextNumber());
    const purchaseUnrecorded = outcome === 'unconfirmed';
    state.setState({
      purchaseUnrecorded,
      paymentPending: outcome === 'pending',
    });
    if (!purchaseUnrecorded) return record(status, number);
    checkPremium();
    return UNRECORDED;
  };

  const countDialogs = (by) =>
    state.setState((now) => ({ billingDialogs: now.billingDialogs + by }));

  const askInDialog = (request) => {
    countDialogs(1);
    const answered = request.finally(() => countDialogs(-1));
    return ask(answered, nextNumber(), afterDialog);
  };

  return {
    premiumOnSale: billing.onSale,
    premiumOffer: () => withDeadline(billing.getOffer(), STORE_DEADLINE_MS),
    checkPremium,
    buyPremium: () => askInDialog(billing.purchase()),
    restorePremium: () => askInDialog(billing.restore()),
  };
};
