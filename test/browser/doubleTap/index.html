<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width, initial-scale=1" />
<link rel="icon" href="data:," />
<!-- Transparent, so that it is laid out and takes touches but costs no painting. -->
<div id="root" style="opacity: 0"></div>
<script type="module" src="./main.ts"></script>
