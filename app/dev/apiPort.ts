/** The port on which `python -m dev` serves the API. */
export const DEV_API_PORT = 5080;
