module.exports = { extends: '../apps/mobile/babel.config.cjs' };
