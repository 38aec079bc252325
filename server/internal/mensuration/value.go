package mensuration

// Assortment is a class of roundwood, spelled as in the API.
type Assortment string

// The assortments that have a stumpage price.
const (
	Log  Assortment = "log"
	Pulp Assortment = "pulp"
)

// Product identifies what a stumpage price applies to, such as pine logs.
type Product struct {
	Species    Species
	Assortment Assortment
}

// ProductVolume is the volume of one product.
type ProductVolume struct {
	Product
	VolumeM3 float64
}

// ComputeValueEur returns the stumpage value of volumes. Other broadleaves take birch's prices.
// isPriced is false when a product with a volume has no price.
func ComputeValueEur(volumes []ProductVolume, pricesEurM3 map[Product]float64) (valueEur float64, isPriced bool) {
	for _, volume := range volumes {
		if volume.Species == OtherBroadleaf {
			volume.Species = Birch
		}
		priceEurM3 := pricesEurM3[volume.Product]
		if volume.VolumeM3 > 0 && priceEurM3 <= 0 {
			return 0, false
		}
		valueEur += volume.VolumeM3 * priceEurM3
	}
	return valueEur, true
}
