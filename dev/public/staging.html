<!doctype html>
<!-- A page on the app's origin without the app, from which dev/server/stageData.ts writes to OPFS. -->
<link rel="icon" href="data:," />
<title>Staging</title>
<input type="file" />
