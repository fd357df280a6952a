/** Pale in both themes. `text` has 4.5:1 on both stops of `gradient`. */
export const MEDAL_COLORS = {
  gold: { gradient: ['#FEF3C7', '#FCD34D'], ring: '#F59E0B', text: '#78350F' },
  silver: { gradient: ['#F1F5F9', '#CBD5E1'], ring: '#94A3B8', text: '#334155' },
  bronze: { gradient: ['#FFEDD5', '#FDBA74'], ring: '#EA8A3E', text: '#7C2D12' },
} as const;
