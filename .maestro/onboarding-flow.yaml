appId: app.mezzala
---
- launchApp:
    clearState: true
- assertVisible: Who’s playing\?
- tapOn: Continue
# The invalid field takes the focus, so it must be scrolled above the keyboard with its error.
- assertVisible: Use .* to .* characters\.
- runFlow: subflows/complete-onboarding.yaml
- assertVisible: Start a session from your watch
- launchApp
- assertVisible: Start a session from your watch
