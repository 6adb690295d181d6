#!/bin/sh
# An Xcode build phase. It edits the built Info.plist, never the source file.
set -eu

info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
version=$(plutil -extract version raw -o - "$SRCROOT/../package.json")

plutil -replace CFBundleShortVersionString -string "$version" "$info_plist"
plutil -replace CFBundleVersion -string "$version" "$info_plist"

# Only a debug build may use cleartext HTTP, for Metro and the dev server.
if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking":true}' "$info_plist"
fi
