/** Thrown by a call past its deadline. It may yet take effect and `answer`. */
export class Overdue extends Error {
  constructor(answer) {
    super('No answer in time');
    this.answer = answer;
  }
}
