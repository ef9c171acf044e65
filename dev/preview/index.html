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
        Sign-in email
        <input id="sign-in-email" type="email"
      /></label>
      <label>
        Google result
        <select id="sign-in-outcome">
          <option value="signedIn">Signs in</option>
          <option value="cancelled">Cancelled</option>
          <option value="unavailable">Unavailable</option>
        </select></label
      >
      <label>
        Subscription
        <select id="account-state">
          <option value="">Set and reload…</option>
          <option value="free">Free</option>
          <option value="trial">Trial</option>
          <option value="trialEnding">Trial about to end</option>
          <option value="pro">Pro</option>
          <option value="expired">Expired</option>
        </select></label
      >
      <label>
        Billing fault
        <select id="billing-fault">
          <option value="none">None</option>
          <option value="storeUnavailable">Store unavailable</option>
          <option value="failure">Purchase fails</option>
        </select></label
      >
      <label>
        Network
        <select id="network">
          <option value="online">Online</option>
          <option value="offline">Offline</option>
        </select></label
      >
      <label>
        Current position
        <select id="geolocation-outcome">
          <option value="located">Boise, ID</option>
          <option value="denied">Permission denied</option>
          <option value="timedOut">Timed out</option>
          <option value="unavailable">Unavailable</option>
        </select></label
      >
      <label>
        Microphone
        <select id="microphone-result">
          <option value="started">Records</option>
          <option value="denied">Permission denied</option>
          <option value="failed">Fails to start</option>
        </select>
      </label>
      <label>
        AI result
        <select id="ai-outcome">
          <option value="">Set for this account…</option>
          <option value="slab">One slab</option>
          <option value="allTypes">All four element types</option>
          <option value="incomplete">Drafts to fix</option>
          <option value="nothingUnderstood">Nothing understood</option>
          <option value="failure">Provider fails</option>
          <option value="slow">Slow</option>
        </select>
      </label>
      <label>
        AI reads used (sets Pro)
        <select id="ai-reads-used">
          <option value="">Set and reload…</option>
          <option value="0">0</option>
          <option value="69">69</option>
          <option value="70">70</option>
        </select>
      </label>
      <label>
        Render fault
        <select id="render-fault">
          <option value="none">None</option>
          <option value="datePicker">The date picker throws</option>
        </select></label
      >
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
        Share result
        <select id="share-result">
          <option value="shared">Shared</option>
          <option value="cancelled">Cancelled</option>
          <option value="diskFull">Disk full</option>
          <option value="failed">Failed</option>
        </select>
      </label>
      <label>
        Picker fault
        <select id="picker-fault">
          <option value="none">None</option>
          <option value="cancelled">Cancelled</option>
          <option value="denied">Denied</option>
          <option value="failed">Failed</option>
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
