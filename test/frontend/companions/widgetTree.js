/** Returns `node` and its descendants. react-native-android-widget keeps children on the node, expo-widgets in props. */
export function listNodes(node) {
  const children = [node.children ?? node.props.children].flat().filter(Boolean);
  return [node, ...children.flatMap(listNodes)];
}

export function getTextContent(node) {
  return listNodes(node)
    .flatMap(({ props }) => props.text ?? [])
    .join(' | ');
}
