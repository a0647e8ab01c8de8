#!/usr/bin/env bash
# Usage: run.sh [Playwright arguments]. Runs the interop tests in a network namespace that has only
# the loopback interface, because Ardour and the other peers listen on every interface.
set -euo pipefail
cd "$(dirname "$0")/../.."

exit_with_error() {
  echo "test:interop: $1" >&2
  echo "See docs/interop-tests.md." >&2
  exit 1
}

require_program() {
  command -v "$1" >/dev/null || exit_with_error "program $1 is missing; install the Debian package $2"
}

require_program ardour7-lua ardour
require_program jackd jackd2
require_program jack_lsp jackd2
require_program tshark tshark
require_program qlcplus qlcplus
require_program fluidsynth fluidsynth
require_program oscsend liblo-tools
require_program oscdump liblo-tools
require_program jack_mclk_dump jack-midi-clock
require_program unshare util-linux
require_program ip iproute2
/usr/bin/python3 -c 'import jack' 2>/dev/null ||
  exit_with_error "Python module jack is missing; install the Debian package python3-jack-client"

unshare_arguments=(--net)
[ "$(id -u)" -eq 0 ] || unshare_arguments+=(--map-root-user)
unshare "${unshare_arguments[@]}" true ||
  exit_with_error "cannot create a network namespace; run as root or enable user namespaces"

# The registry is unreachable from inside the namespace. One optional dependency of rtpmidi is a
# Git address, so these peers stay out of the root package.
if [ -f e2e/interop/package.json ] && ! npm ls --prefix e2e/interop >/dev/null 2>&1; then
  npm install --prefix e2e/interop --omit=optional --ignore-scripts --no-package-lock --no-audit --no-fund
fi

# A preview outside the namespace is unreachable too, so Playwright serves its own.
unset PREVIEW_URL
export EXPO_OFFLINE=1
exec unshare "${unshare_arguments[@]}" \
  bash -c 'ip link set lo up && exec npx playwright test --project=interop "$@"' bash "$@"
