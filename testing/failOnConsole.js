// A warning or an error on the console fails the test that caused it.
import { format } from 'node:util';

// react-native-modal uses InteractionManager, which still works in this version,
// and many tests make the phone fail on purpose.
const ACCEPTED =
  /^(?:InteractionManager has been deprecated|Device call failed)/;

const logged = [];

for (const level of ['warn', 'error']) {
  // Noted and not thrown, since the code under test might catch it.
  console[level] = (...parts) => {
    const text = format(...parts);
    if (!ACCEPTED.test(text))
      logged.push(new Error(`console.${level}: ${text}`));
  };
}

const throwFirst = () => {
  const [first] = logged.splice(0);
  if (first) throw first;
};

afterEach(throwFirst);
afterAll(throwFirst);
