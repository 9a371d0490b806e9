const ts = require("typescript");

// The Babel plugin turns the callbacks of these functions into worklets without a directive.
const WORKLET_CALLEE_PATTERN =
  /^(useAnimated(Style|Props|Reaction)|useDerivedValue|use\w+Gesture|with(Timing|Spring|Decay)|scheduleOnUI)$/;
// The functions that these packages declare exist on the UI runtime.
const UI_RUNTIME_PATH_PATTERN = /node_modules\/(typescript|react-native-(reanimated|worklets))\//;

function hasWorkletDirective({ body }) {
  return body?.statements?.[0]?.expression?.text === "worklet";
}

/** Returns the call that receives `node` as an argument, or as a property of one. */
function findReceivingCall(node) {
  const argument = ts.isPropertyAssignment(node.parent) ? node.parent.parent : node;
  return ts.isCallExpression(argument.parent) ? argument.parent : undefined;
}

function isWorklet(node) {
  if (!ts.isFunctionLike(node)) return false;
  const calleeName = findReceivingCall(node)?.expression.getText() ?? "";
  return hasWorkletDirective(node) || WORKLET_CALLEE_PATTERN.test(calleeName);
}

/** True inside an interface tagged `@worklet`, whose functions must all be worklets. */
function isInWorkletInterface(declaration) {
  const hasTag = (node) => ts.getJSDocTags(node).some(({ tagName }) => tagName.text === "worklet");
  return Boolean(
    ts.findAncestor(declaration, (node) => ts.isInterfaceDeclaration(node) && hasTag(node)),
  );
}

function getFunctionDeclaration(type) {
  return type?.getNonNullableType().getCallSignatures()[0]?.declaration;
}

function runsOnUiRuntime(declaration) {
  if (isInWorkletInterface(declaration)) return true;
  const { fileName } = declaration.getSourceFile();
  return UI_RUNTIME_PATH_PATTERN.test(fileName) || Boolean(ts.findAncestor(declaration, isWorklet));
}

function isDeclaredAfter(declaration, worklet) {
  return declaration.getSourceFile() === worklet.getSourceFile() && declaration.pos >= worklet.end;
}

/** Returns the expressions of `call` that the UI runtime may invoke. */
function listInvokedExpressions(call, isInsideWorklet) {
  const calleeName = call.expression.getText();
  if (calleeName === "scheduleOnUI") return call.arguments.slice(0, 1);
  if (calleeName === "scheduleOnRN" || !isInsideWorklet) return [];
  return [call.expression, ...call.arguments];
}

/**
 * Reports a worklet that calls a plain function, or a worklet declared later in its file. Both calls
 * work in Jest and in a browser, which have a single runtime, and throw on a phone.
 */
module.exports = {
  meta: {
    type: "problem",
    messages: {
      notWorklet: '{{name}} runs on the UI runtime: add "worklet" to it, or use scheduleOnRN.',
      notHoisted: "Worklets are not hoisted: declare {{name}} before the worklet that uses it.",
    },
  },
  create(context) {
    const { program, esTreeNodeToTSNodeMap } = context.sourceCode.parserServices;
    const checker = program.getTypeChecker();

    return {
      "ObjectExpression > Property"(node) {
        const value = esTreeNodeToTSNodeMap.get(node.value);
        const expectedDeclaration = getFunctionDeclaration(checker.getContextualType(value));
        if (!expectedDeclaration || !isInWorkletInterface(expectedDeclaration)) return;
        const declaration = getFunctionDeclaration(checker.getTypeAtLocation(value));
        if (declaration && !runsOnUiRuntime(declaration)) {
          context.report({ node, data: { name: node.key.name }, messageId: "notWorklet" });
        }
      },
      CallExpression(node) {
        const call = esTreeNodeToTSNodeMap.get(node);
        const worklet = ts.findAncestor(call, isWorklet);
        for (const expression of listInvokedExpressions(call, worklet !== undefined)) {
          const declaration = getFunctionDeclaration(checker.getTypeAtLocation(expression));
          if (!declaration) continue;

          const data = { name: expression.getText() };
          if (!runsOnUiRuntime(declaration)) {
            context.report({ node, data, messageId: "notWorklet" });
          } else if (worklet && isDeclaredAfter(declaration, worklet)) {
            context.report({ node, data, messageId: "notHoisted" });
          }
        }
      },
    };
  },
};
