import config from "@/app.config";

test.each([
  ["contact info", "EmailAddress"],
  ["user content", "OtherUserContent"],
  ["identifiers", "UserID"],
  ["usage data", "ProductInteraction"],
  ["diagnostics", "OtherDiagnosticData"],
])("the iOS privacy manifest declares %s, without tracking", (_category, dataType) => {
  expect(config.ios.privacyManifests.NSPrivacyCollectedDataTypes).toContainEqual(
    expect.objectContaining({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
      NSPrivacyCollectedDataTypeTracking: false,
    }),
  );
});
