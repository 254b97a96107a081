#!/bin/sh
# An Xcode build phase. It runs at every build, so Siri's copy of the dose rules is never older than the app's.
set -e
cd "$PROJECT_DIR"

# These define NODE_BINARY.
. ./.xcode.env
if [ -f .xcode.env.local ]; then
  . ./.xcode.env.local
fi

"$NODE_BINARY" --print "require('../plugins/buildVoiceBundle').buildVoiceBundle()" \
  > "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/voice.jsbundle"
