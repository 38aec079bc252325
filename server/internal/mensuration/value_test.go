package mensuration

import "testing"

func TestComputeValueEur(t *testing.T) {
	prices := map[Product]float64{{Pine, Log}: 80, {Pine, Pulp}: 25, {Birch, Pulp}: 20}
	for name, test := range map[string]struct {
		volumes  []ProductVolume
		valueEur float64
		isPriced bool
	}{
		"sums volume times price":            {[]ProductVolume{{Product{Pine, Log}, 10}, {Product{Pine, Pulp}, 4}}, 900, true},
		"prices other broadleaves as birch":  {[]ProductVolume{{Product{OtherBroadleaf, Pulp}, 3}}, 60, true},
		"never takes a missing price as 0":   {[]ProductVolume{{Product{Pine, Log}, 10}, {Product{Spruce, Log}, 1}}, 0, false},
		"needs no price for an empty volume": {[]ProductVolume{{Product{Birch, Log}, 0}}, 0, true},
	} {
		t.Run(name, func(t *testing.T) {
			if valueEur, isPriced := ComputeValueEur(test.volumes, prices); valueEur != test.valueEur || isPriced != test.isPriced {
				t.Errorf("got %v, %v, expected %v, %v", valueEur, isPriced, test.valueEur, test.isPriced)
			}
		})
	}
}
