const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

// Without watchFolders, an edit outside this directory does not trigger Fast Refresh.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [path.dirname(__dirname)] };
