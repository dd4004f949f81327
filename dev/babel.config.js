const appConfig = require('../babel.config.js');

/** Metro leaves a dynamic import alone if it has the comment `webpackIgnore: true`; ONNX Runtime omits the space. */
const normalizeIgnoreComments = () => ({
  visitor: {
    Import({ parent }) {
      for (const comment of parent.arguments[0].leadingComments ?? []) {
        comment.value = comment.value.replace('webpackIgnore:true', 'webpackIgnore: true');
      }
    },
  },
});

module.exports = { ...appConfig, plugins: [...appConfig.plugins, normalizeIgnoreComments] };
