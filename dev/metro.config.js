const { createNestedMetroConfig } = require('../config/metro');

module.exports = createNestedMetroConfig(__dirname);
