/** Hermes cannot compile the computed `import()` calls with which pdf.js would load its worker. */
const rejectPdfjsDynamicImport = ({ template }) => ({
  visitor: {
    "CallExpression|ImportExpression"(path, { filename }) {
      const isImport =
        path.isImportExpression() || path.get("callee").isImport();
      if (isImport && filename.includes("pdfjs-dist")) {
        path.replaceWith(
          template.expression
            .ast`Promise.reject(new Error("import() is unavailable"))`,
        );
      }
    },
  },
});

module.exports = (api) => {
  api.cache(true);
  return {
    presets: ["babel-preset-expo"],
    // Jest cannot run import().
    env: { test: { plugins: ["dynamic-import-node"] } },
    plugins: [
      ["inline-import", { extensions: [".sql"] }],
      rejectPdfjsDynamicImport,
    ],
  };
};
