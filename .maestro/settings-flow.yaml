appId: app.mezzala
---
- runFlow: subflows/complete-onboarding.yaml
- tapOn: Profile
- tapOn: Settings
- tapOn: Dark
# iOS joins the title and the subtitle of a row into one label.
- tapOn: Who sees new matches.*
- tapOn: My teams.*
- assertVisible: .*My teams
- scrollUntilVisible:
    element:
      text: Erase device data
- tapOn: Erase device data
- assertVisible: Erase everything on this phone\?
- runFlow:
    when:
      platform: Android
    commands:
      - back
      - assertNotVisible: Erase everything on this phone\?
      - tapOn: Erase device data
- tapOn: Erase everything
- assertVisible: Who’s playing\?
