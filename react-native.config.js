const path = require('node:path');
const { productId, termsUrl, privacyUrl } = require('./publisher.json');

if (productId && !(termsUrl && privacyUrl)) {
  const problem =
    'publisher.json has a productId, so the stores also require termsUrl and privacyUrl.';
  // React Native's CLI does not print the message of what is thrown here.
  console.error(problem);
  throw new Error(problem);
}

// Billing is linked only when there is something to sell.
module.exports = {
  dependencies: productId
    ? { 'store-billing': { root: path.join(__dirname, 'billing') } }
    : {},
};
