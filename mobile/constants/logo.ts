/** The relascope's slot and the tree in it, in a 48 × 48 view box. */
export const LOGO_PATHS = {
  slot: 'M8 14h4a2 2 0 0 1 2 2v16a2 2 0 0 0 2 2h16a2 2 0 0 0 2-2V16a2 2 0 0 1 2-2h4a4 4 0 0 1 4 4v20a8 8 0 0 1-8 8H12a8 8 0 0 1-8-8V18a4 4 0 0 1 4-4Z',
  tree: 'M24 2l4.4 9h-2l4.2 7.5h-2.4L32 26h-6.4v5.5h-3.2V26H16l3.8-7.5h-2.4l4.2-7.5h-2Z',
};
