// The native projects are built from the repository root; this root only serves JavaScript.
module.exports = {
  name: "Dayleaf",
  slug: "dayleaf",
  scheme: "dayleaf",
  platforms: ["ios", "android", "web"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  extra: { router: { sitemap: false } },
};
