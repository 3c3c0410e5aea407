#!/bin/sh
# Xcode build phase. Only a debug build may use cleartext, to reach Metro and the development server.
set -eu

if [ "$CONFIGURATION" = "Debug" ]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
elif ! grep -Eqs "^API_URL *= *[\"']?https://" "$SRCROOT/../.env.production"; then
  # react-native-config does not fail the build when its file is missing.
  echo "error: API_URL must start with https:// in a release build. Set it in .env.production." >&2
  exit 1
fi
