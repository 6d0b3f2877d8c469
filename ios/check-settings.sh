#!/bin/sh
# Xcode runs this first, so that a build without its settings stops and says so.
set -e
cd "$SRCROOT/.."

if [ "$CONFIGURATION" = Release ]; then
  set -- --release
fi

"$NODE_BINARY" --import tsx tools/settings/cli.ts ios --in-xcode "$@"
