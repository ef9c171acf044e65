<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Quarteryard</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <body>
    <div id="root"></div>
    <aside id="dev-controls" aria-label="Dev controls">
      <strong>Dev controls</strong>
      <label>
        Storage fault
        <select id="storage-fault">
          <option value="none">None</option>
          <option value="failRead">Reads fail (reload to see)</option>
          <option value="slowRead">Reads take 6 s (reload to see)</option>
          <option value="failWrite">Writes fail</option>
        </select>
      </label>
      <label>
        Text scale
        <select id="text-scale">
          <option value="1">100%</option>
          <option value="1.3">130%</option>
        </select>
      </label>
      <button id="clear-storage" type="button">Clear storage and reload</button>
    </aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
