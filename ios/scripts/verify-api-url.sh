#!/bin/sh
# Runs before bundling. A release bundle without this address fails at launch.
set -eu

[ "$CONFIGURATION" = Debug ] && exit 0

case "${ZONEBELL_API_URL:-}" in
  https://*) ;;
  *)
    echo "error: Export ZONEBELL_API_URL as an https:// URL in ios/.xcode.env.local" >&2
    exit 1
    ;;
esac
