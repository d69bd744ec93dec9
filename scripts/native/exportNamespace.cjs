/**
 * A Babel plugin for `export * as name from`, which htmlparser2 uses and React Native's preset
 * refuses. It makes an import and an export of it.
 * @param {{ template: any }} babel
 */
module.exports = ({ template }) => ({
  visitor: {
    /** @param {any} path */
    ExportNamespaceSpecifier({ node, parentPath, scope }) {
      const local = scope.generateUid(node.exported.name);
      const from = JSON.stringify(parentPath.node.source.value);
      const [imported] = parentPath.replaceWithMultiple(
        template.statements.ast(
          `import * as ${local} from ${from}; export { ${local} as ${node.exported.name} };`,
        ),
      );
      scope.registerDeclaration(imported);
    },
  },
});
