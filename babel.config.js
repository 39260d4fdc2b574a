module.exports = {
  presets: ['module:@react-native/babel-preset'],
  overrides: [{ include: './src', plugins: ['babel-plugin-react-compiler'] }],
};
