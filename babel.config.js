module.exports = (api) => {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    // Drizzle's migration bundle imports .sql files as strings.
    plugins: [['inline-import', { extensions: ['.sql'] }]],
  };
};
