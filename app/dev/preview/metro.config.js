const { getDefaultConfig } = require("expo/metro-config");
const { createReadStream } = require("node:fs");

/** Files that web workers load by URL. Left alone, both libraries would fetch them from a CDN. */
const WORKER_FILES = {
  "/workers/pdf.js": "pdfjs-dist/legacy/build/pdf.worker.mjs",
  "/workers/tesseract.js": "tesseract.js/dist/worker.min.js",
  "/workers/tesseract-core.js":
    "tesseract.js-core/tesseract-core-simd-lstm.wasm.js",
  "/workers/por.traineddata.gz":
    "@tesseract.js-data/por/4.0.0_best_int/por.traineddata.gz",
};

const config = getDefaultConfig(__dirname);
config.resolver.sourceExts.push("sql");
config.server.enhanceMiddleware =
  (serveBundle) => (request, response, next) => {
    const specifier = WORKER_FILES[request.url];
    if (!specifier) return serveBundle(request, response, next);
    if (request.url.endsWith(".js")) {
      response.setHeader("Content-Type", "text/javascript");
    }
    createReadStream(require.resolve(specifier)).pipe(response);
  };

module.exports = config;
