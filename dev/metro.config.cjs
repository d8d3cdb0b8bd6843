const { createMetroConfig } = require('../app/createMetroConfig');

module.exports = createMetroConfig(__dirname);
