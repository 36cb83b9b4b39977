#!/bin/bash
# Xcode build phase: bundles the JavaScript and its assets with the Expo CLI.
set -e

source "$PROJECT_DIR/.xcode.env"
if [[ -f "$PROJECT_DIR/.xcode.env.local" ]]; then
  source "$PROJECT_DIR/.xcode.env.local"
fi

# A debug build loads its JavaScript from Metro.
if [[ "$CONFIGURATION" = *Debug* ]]; then
  export SKIP_BUNDLING=1
fi

PROJECT_ROOT="$(dirname "$PROJECT_DIR")"
ENTRY_FILE="$PROJECT_ROOT/index.js"
CLI_PATH="$("$NODE_BINARY" --print "require.resolve('@expo/cli', { paths: [require.resolve('expo/package.json')] })")"
BUNDLE_COMMAND="export:embed"
export PROJECT_ROOT ENTRY_FILE CLI_PATH BUNDLE_COMMAND

"$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
