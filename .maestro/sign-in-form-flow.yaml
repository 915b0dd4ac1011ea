appId: app.mezzala
---
- runFlow: subflows/complete-onboarding.yaml
- tapOn: Team
- tapOn: Sign in
- assertVisible: Keep every match
- tapOn:
    id: email
- inputText: sam
- pressKey: Enter
- assertVisible: Enter an email address like you@example\.com\.
- tapOn: Back
- assertVisible: Sign in to use teams
