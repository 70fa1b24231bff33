/** Babel plugin: Jest runs CommonJS, where `import()` would need an experimental Node flag. */
module.exports = ({ template }) => ({
  visitor: {
    Import({ parentPath: call }) {
      const [name] = call.node.arguments;
      call.replaceWith(template.expression.ast`
        Promise.resolve()
          .then(() => require(${name}))
          .then((loaded) => (loaded.__esModule ? loaded : { ...loaded, default: loaded }))
      `);
    },
  },
});
