appId: app.mezzala
---
- launchApp:
    clearState: true
- tapOn:
    id: display-name
- inputText: Sam Carter
- pressKey: Enter
- scrollUntilVisible:
    element:
      text: Female
- tapOn: Female
- tapOn: Continue
- assertVisible: Two things to allow
- tapOn: Not now
- tapOn: Set it up later|Let’s play
