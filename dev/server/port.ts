/** The dev entry point bundles this module, so it imports nothing. */
export const CATALOG_SERVER_PORT = 4010;
