// Lets plain Node import the migrations' .sql files as strings, as Babel does for the app.
const { readFileSync } = require('node:fs');

require.extensions['.sql'] = (module, filename) => {
  module.exports = readFileSync(filename, 'utf8');
};
