module.exports = {
  assets: ['./assets/fonts'],
  // Android picks photos with the document picker.
  dependencies: { 'react-native-image-picker': { platforms: { android: null } } },
};
