appId: app.mezzala
---
- runFlow: subflows/complete-onboarding.yaml
- tapOn: Team
- assertVisible: Sign in to use teams
- tapOn: Rankings
- assertVisible: Sign in to see rankings
- tapOn: Profile
- assertVisible: Female thresholds
