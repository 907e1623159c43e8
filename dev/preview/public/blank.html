<!doctype html>
<!-- Tests fill local storage here before they start the app. -->
<title>Limpida</title>
<link rel="icon" href="data:," />
