#!/bin/sh
# The scheme runs this as a pre-action, because Xcode validates signing before any build phase.

if [ "$CONFIGURATION" = Release ] && [ "$PLATFORM_NAME" = iphoneos ] && [ -z "$DEVELOPMENT_TEAM" ]; then
  echo "error: Release signing requires the environment variable SCORELARK_APPLE_TEAM_ID. See docs/building.md." >&2
  exit 1
fi
