// Metro loads `import()` itself. Jest runs CommonJS, where it has to become a `require`.
const importAsRequire = ({ template }) => ({
  visitor: {
    Import({ parentPath: call }, { file }) {
      const asModule = file.addHelper('interopRequireWildcard');
      const [source] = call.node.arguments;
      call.replaceWith(
        template.expression.ast`Promise.resolve().then(() => ${asModule}(require(${source})))`
      );
    },
  },
});

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  plugins: api.env('test') ? [importAsRequire] : [],
});
