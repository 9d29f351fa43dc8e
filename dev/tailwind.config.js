// NativeWind runs Tailwind with the configuration of the working directory, which may be dev/.
module.exports = require('../tailwind.config');
