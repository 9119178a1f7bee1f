import { defineConfig, globalIgnores } from "eslint/config";
import expoConfig from "eslint-config-expo/flat.js";
import typescript from "typescript-eslint";

const APP_SOURCE = "apps/mobile/src";
// A layer imports only the layers before it.
const APP_LAYERS = ["lib", "theme", "device", "api", "i18n", "store", "sync", "hooks", "components", "screens"];

const layerZones = APP_LAYERS.flatMap((layer, index) => [
  ...APP_LAYERS.slice(index + 1).map((laterLayer) => ({
    target: `${APP_SOURCE}/${layer}`,
    from: `${APP_SOURCE}/${laterLayer}`,
  })),
  { target: `${APP_SOURCE}/${layer}`, from: `${APP_SOURCE}/navigation`, except: ["./types.ts"] },
]);

export default defineConfig([
  globalIgnores(["**/dist", "**/.expo", "server", "var", `${APP_SOURCE}/api/generated.ts`]),
  expoConfig,
  {
    // Following imports into packages takes minutes and finds nothing of ours.
    settings: { "import/ignore": ["node_modules"] },
    rules: {
      curly: "error",
      "no-nested-ternary": "error",
      "import/no-named-as-default-member": "off",
      "import/order": [
        "error",
        {
          groups: [
            ["builtin", "external"],
            ["parent", "sibling", "index"],
          ],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: ["**/*.test.*"],
    languageOptions: { parser: typescript.parser, parserOptions: { project: "./tsconfig.json" } },
    rules: {
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/no-deprecated": "error",
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-unnecessary-condition": "error",
      "@typescript-eslint/switch-exhaustiveness-check": "error",
    },
  },
  {
    files: [`${APP_SOURCE}/**`, "apps/mobile/index.ts"],
    ignores: ["**/*.test.*"],
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones: [...layerZones, { target: "apps/mobile", from: "dev" }] }],
      "no-restricted-imports": ["error", { patterns: ["@cotalume/*"] }],
      "no-restricted-globals": ["error", { name: "crypto", message: "Hermes has no crypto; use the crypto service." }],
      "no-restricted-syntax": [
        "error",
        {
          selector:
            ":matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$/]) > :matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type='Literal'])",
          message: "Text outside <Text> renders in a browser but crashes on a phone.",
        },
      ],
      "no-restricted-properties": [
        "error",
        { property: "toRelative", message: "Hermes has no Intl.RelativeTimeFormat." },
        { property: "formatToParts", message: "formatToParts is unreliable on iOS." },
      ],
    },
  },
  { files: ["apps/e2e/**"], rules: { "expo/no-dynamic-env-var": "off" } },
]);
