#!/bin/bash
# Xcode build phase: lets a debug build reach Metro and the content server over HTTP.
# It edits the built Info.plist, so a release build has no App Transport Security exception.
set -e

if [[ "$CONFIGURATION" = *Debug* ]]; then
  plist_path="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking":true}' "$plist_path"
  plutil -replace NSLocalNetworkUsageDescription \
    -string "A debug build loads its code and content from your computer." "$plist_path"
fi
