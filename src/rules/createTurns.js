import { limitAsync } from 'es-toolkit/promise/limitAsync';

/** Returns `inTurn(task)`, which runs each task once the one before has ended. */
export const createTurns = () => limitAsync((task) => task(), 1);
