const { createBabelConfig } = require('../config/babel');

module.exports = createBabelConfig('../src');
