// Loads the real pdfkit with Node's own loader, because its dependencies use `import.meta`,
// which Jest's CommonJS loader cannot evaluate.
module.exports = process.getBuiltinModule('module').createRequire(module.filename)('pdfkit');
