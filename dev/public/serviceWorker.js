// A service worker controls only the pages under its own directory, so this loader stays at the root.
self.importScripts('/vendor/fileServer.js');
