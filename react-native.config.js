const path = require('node:path');

module.exports = {
  dependencies: {
    'evenside-audio-route': { root: path.join(__dirname, 'modules/audio-route') },
    'evenside-billing': { root: path.join(__dirname, 'modules/billing') },
  },
};
