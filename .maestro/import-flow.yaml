# FILE_NAME is an outdoor FIT, GPX or TCX file in the directory that the system picker opens on.
appId: app.mezzala
tags:
  - needs-file
---
- runFlow: subflows/complete-onboarding.yaml
- tapOn: Import a watch file
- tapOn: Choose files
- tapOn: ${FILE_NAME}.*
# The picker of iOS confirms a multiple selection with its own button.
- runFlow:
    when:
      platform: iOS
    commands:
      - tapOn: Open
- tapOn: Import as football
- assertVisible: 1 match imported
- tapOn: .*Imported
- assertVisible: Energy score .* out of 100
- scrollUntilVisible:
    element:
      text: Route
- tapOn: Route
- scrollUntilVisible:
    element:
      text: Delete match
- tapOn: Delete match
- assertVisible: Delete this match\?
- tapOn: Cancel
