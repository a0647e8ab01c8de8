// Serves the static export of the dev entry on loopback: node servePreview.js <port>
const { createServer } = require('node:http');
const serveStatic = require('sirv');

createServer(serveStatic('dev/dist')).listen(Number(process.argv[2]), '127.0.0.1');
