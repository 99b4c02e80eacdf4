module.exports = require('@muster/mobile/metro.config');
