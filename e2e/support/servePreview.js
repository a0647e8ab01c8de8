// Serves the static export of the dev entry on loopback: node servePreview.js <port>
const { createServer } = require('node:http');
const serveStatic = require('sirv');

// Cross-origin isolation makes performance.now() step by 0.005 ms instead of 0.1 ms.
function setHeaders(response) {
  response.setHeader('Cross-Origin-Opener-Policy', 'same-origin');
  response.setHeader('Cross-Origin-Embedder-Policy', 'require-corp');
}

createServer(serveStatic('dev/dist', { setHeaders })).listen(Number(process.argv[2]), '127.0.0.1');
