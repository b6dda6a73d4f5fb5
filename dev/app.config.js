const { name, slug, scheme, version } = require("../app.json").expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  platforms: ["web"],
  userInterfaceStyle: "automatic",
  web: { output: "single", favicon: "../assets/images/icon.png" },
  extra: { router: { sitemap: false } },
};
