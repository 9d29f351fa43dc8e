import math
import struct

import pytest
import shapely

from tests.imports.factories import build_zip
from tests.imports.readers.plans import PlanReader
from trenchline.features.geometry import WGS84
from trenchline.imports.plan import CrsRequiredError

X, Y = 500_000, 5_761_038.2


def build_entity(entity_type: str, *groups: tuple[int, object], layer: str = "Ducts") -> str:
    return "".join(f"{code}\n{value}\n" for code, value in [(0, entity_type), (8, layer), *groups])


def build_line(
    x: float = X,
    y: float = Y,
    length: float = 100,
    *groups: tuple[int, object],
    layer: str = "Ducts",
) -> str:
    return build_entity("LINE", *groups, (10, x), (20, y), (11, x + length), (21, y), layer=layer)


def build_block(name: str, entities: str) -> str:
    return build_entity("BLOCK", (2, name), (10, 0), (20, 0)) + entities + build_entity("ENDBLK")


def build_dxf(entities: str, blocks: str = "", version: str = "AC1015") -> str:
    header = f"9\n$ACADVER\n1\n{version}\n9\n$DWGCODEPAGE\n3\nANSI_1252\n"
    sections = {"HEADER": header, "BLOCKS": blocks, "ENTITIES": entities}
    texts = [f"0\nSECTION\n2\n{name}\n{body}0\nENDSEC\n" for name, body in sections.items()]
    return "".join(texts) + "0\nEOF\n"


def test_drawing_always_needs_a_crs(reader: PlanReader) -> None:
    with pytest.raises(CrsRequiredError):
        reader.read_layers("plan.dxf", build_dxf(build_line(9, 52, 0.01)))


def test_texts_form_an_annotation_layer(reader: PlanReader) -> None:
    text = build_entity("TEXT", (10, X), (20, Y), (1, "DN 50"))
    content = build_dxf(text + build_line() + build_line(layer="Cables"))

    layers = reader.read_layers("plan.dxf", content, "25832")

    assert [(layer.name, layer.is_annotation) for layer in layers] == [
        ("Ducts", True),
        ("Ducts", False),
        ("Cables", False),
    ]


def test_arc_keeps_its_length(reader: PlanReader) -> None:
    arc = build_entity("ARC", (10, X), (20, Y), (40, 100), (50, 0), (51, 90))

    [part] = reader.read_parts("plan.dxf", build_dxf(arc), "25832")

    assert WGS84.geometry_length(part.geometry) == pytest.approx(50 * math.pi / 0.9996, abs=0.02)


def test_symbol_becomes_one_object_with_its_attributes(reader: PlanReader) -> None:
    block = build_block(
        "MANHOLE", build_entity("CIRCLE", (10, 0), (20, 0), (40, 0.5)) + build_line(0, 0, 1)
    )
    reference = (
        build_entity("INSERT", (5, "A1"), (66, 1), (2, "MANHOLE"), (10, X), (20, Y))
        + build_entity("ATTRIB", (5, "A2"), (10, X), (20, Y), (1, "S 12"), (2, "NUMBER"))
        + build_entity("SEQEND")
    )

    layers = reader.read_layers("plan.dxf", build_dxf(reference, block), "25832")

    [part] = [part for layer in layers if not layer.is_annotation for part in layer.parts]
    assert shapely.to_wkt(part.geometry, 4) == "POINT (9 52)"
    assert (part.attributes["BlockName"], part.attributes["NUMBER"]) == ("MANHOLE", "S 12")


def test_large_block_is_replaced_by_all_its_entities(reader: PlanReader) -> None:
    block = build_block("NETWORK", "".join(build_line(X, Y + index) for index in range(10_050)))
    reference = build_entity("INSERT", (5, "A1"), (2, "NETWORK"), (10, 0), (20, 0))

    assert len(reader.read_parts("plan.dxf", build_dxf(reference, block), "25832")) == 10_050


def test_print_layout_is_skipped(reader: PlanReader) -> None:
    content = build_dxf(build_line() + build_line(0, 0, 297, (67, 1)))

    assert reader.read_wkts("plan.dxf", content, "25832")[1] == "paper_space"


def test_stray_entity_at_the_origin_is_skipped(reader: PlanReader) -> None:
    content = build_dxf(build_line() + build_line(X, Y + 5) + build_line(0, 0))

    assert reader.read_wkts("plan.dxf", content, "25832")[2] == "outside_crs_area"


def test_dwg_is_named_as_the_cause(reader: PlanReader) -> None:
    assert reader.read_error("plan.dwg", b"AC1032\x00\x00\x00").code == "dwg_not_supported"


def test_zipped_dwg_is_named_as_the_cause(reader: PlanReader) -> None:
    content = build_zip({"Plan/Site.DWG": b"AC1032\x00\x00\x00"})

    assert reader.read_error("plan.zip", content).code == "dwg_not_supported"


@pytest.mark.parametrize(
    ("version", "encoding"),
    [("AC1015", "cp1252"), ("AC1032", "utf-8"), ("AC1018", "utf-8"), ("AC1032", "cp1252")],
)
def test_layer_name_keeps_umlauts(reader: PlanReader, version: str, encoding: str) -> None:
    content = build_dxf(build_line(layer="Gräben Süd"), version=version).encode(encoding)

    [layer] = reader.read_layers("plan.dxf", content, "25832")

    assert layer.name == "Gräben Süd"


@pytest.mark.parametrize(("version", "encoding"), [("AC1015", "cp1252"), ("AC1032", "utf-8")])
def test_binary_drawing_keeps_umlauts(reader: PlanReader, version: str, encoding: str) -> None:
    lines = build_dxf(build_line(layer="Gräben Süd"), version=version).splitlines()
    content = b"AutoCAD Binary DXF\r\n\x1a\x00"
    for code, value in zip(map(int, lines[::2]), lines[1::2], strict=True):
        content += struct.pack("<h", code)
        content += struct.pack("<d", float(value)) if code >= 10 else f"{value}\0".encode(encoding)

    [layer] = reader.read_layers("plan.dxf", content, "25832")

    assert layer.name == "Gräben Süd"
