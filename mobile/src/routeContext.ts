/** The route files. It is a module of its own because only Metro implements `require.context`. */
export const routeContext = require.context('./app');
